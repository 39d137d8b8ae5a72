// zip.js exports its no-worker entry only as an ES module, which Jest cannot resolve. The CommonJS
// entry is a build of the same classes.
jest.mock('@zip.js/zip.js/lib/zip-no-worker.js', () => jest.requireActual('@zip.js/zip.js'), {
  virtual: true,
});
