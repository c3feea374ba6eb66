import type { restoreCodes } from '../restores/teamCheck';

export function printRestoreCodes(
  codes: Awaited<ReturnType<typeof restoreCodes>>,
): void {
  for (const { company, code } of codes) {
    // Quoted, since its admins chose the name.
    console.log(`Restore code for ${JSON.stringify(company)}: ${code}`);
  }
}
