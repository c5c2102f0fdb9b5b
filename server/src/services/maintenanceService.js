export function createMaintenanceService({repositories, log}) {
  return {
    async isDatabaseAvailable() {
      try {
        await repositories.maintenance.checkConnection();
        return true;
      } catch (error) {
        log.error({err: error}, 'Database health check failed');
        return false;
      }
    },

    async pruneExpiredRows() {
      try {
        await repositories.maintenance.deleteExpiredRows();
      } catch (error) {
        log.error({err: error}, 'Pruning of expired rows failed');
      }
    },
  };
}
