/** The icon and tone of each payment method. */
export const METHOD_APPEARANCES = {
  cash: { icon: 'cash-outline', tone: 'green' },
  card: { icon: 'card-outline', tone: 'blue' },
  split: { icon: 'git-branch-outline', tone: 'violet' },
};
