export interface RoutingTables {
  /** The loads that lately opened or closed, from which each process updates its copy of them. */
  loadChanges: {
    loadId: string;
    transactionId: number;
    changedAt: Date;
  };
}
