import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** An RSA key, its certificate and that of the authority which issued it, in one PEM file, as an operator might hold them. */
export function issuedIdentity(folder, name) {
  const openssl = (words, ...more) =>
    execFileSync('openssl', [...words.split(' '), ...more], {
      cwd: folder,
      stdio: 'pipe',
    });
  const make = 'req -x509 -newkey rsa:2048 -nodes -days 2';
  openssl(`${make} -keyout ca.key -out ca.crt -subj`, '/CN=Sample Authority');
  openssl(
    `${make} -CA ca.crt -CAkey ca.key -keyout own.key -out own.crt -subj`,
    `/CN=${name}`,
  );
  const path = join(folder, 'identity.pem');
  const parts = ['ca.crt', 'own.key', 'own.crt'].map(file =>
    readFileSync(join(folder, file)),
  );
  writeFileSync(path, Buffer.concat(parts));
  return path;
}
