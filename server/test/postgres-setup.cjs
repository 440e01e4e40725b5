const { startCluster } = require('./postgres.cjs');

module.exports = async () => {
  const cluster = await startCluster('-c fsync=off');
  process.env.TEST_CLUSTER_URL = cluster.url;
  process.once('exit', cluster.remove);
};
