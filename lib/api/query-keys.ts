/** The first element of every query key. Invalidating a root refreshes the whole resource. */
export const queryRoots = {
  me: ['me'],
  tasks: ['tasks'],
  places: ['places'],
  assignments: ['assignments'],
  terms: ['terms'],
  earnings: ['earnings'],
  payoutAccount: ['payout-account'],
  operatorTasks: ['operator-tasks'],
  overdueWork: ['overdue-work'],
  reviews: ['reviews'],
  identityDocuments: ['identity-documents'],
  payoutBatches: ['payout-batches'],
} as const;
