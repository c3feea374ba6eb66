// pdfkit requires ES modules, which Node's own loader can do and Jest's cannot.
const nodeRequire = process
  .getBuiltinModule('node:module')
  .createRequire(__filename);
jest.doMock('pdfkit', () => nodeRequire('pdfkit'));

export const { drawSheet } = require('../../demo/drawSheet');
