module.exports = function stopSeededApi() {
  return globalThis.seededServer.close();
};
