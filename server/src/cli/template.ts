import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import {
  checkImportSize,
  importReport,
  importTemplate,
} from '@site-records/domain';
import { Command } from 'commander';

export const templateCommand = () =>
  new Command('template')
    .description('print, as JSON, the ITP template that a file imports as')
    .argument('<file>', 'a CSV, tab-separated, Excel or Word file')
    .action(async (file: string) => {
      // Node's own decoder reads Windows-1252 as Latin-1, and so loses dashes and curly quotes.
      Object.assign(globalThis, { TextDecoder });
      const found = await stat(file).catch(() => null);
      if (!found || found.isDirectory()) {
        throw new Error(`There is no file at ${file}.`);
      }
      checkImportSize(found.size);
      const template = importTemplate(basename(file), await readFile(file));
      console.log(JSON.stringify(importReport(template), null, 2));
    });
