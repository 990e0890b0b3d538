export const ordersApi = {
  getOrderSummary: async () => ({ items: [] }),
};
