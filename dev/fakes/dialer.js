export const dialer = {
  call: async (phone) => console.info(`Calling ${phone}`),
};
