/** Passes the numbered items of the open stage, such as "1.1". */
export async function passItems(phone, ...numbers) {
  for (const number of numbers) {
    await phone.tap(`Pass ${number}`, 'radio');
    await phone.page
      .getByRole('radio', {
        name: `Pass ${number}`,
        exact: true,
        checked: true,
      })
      .waitFor();
  }
}

export async function signOpenStage(phone, name) {
  await phone.tap('Sign stage');
  if (name) {
    await phone.fill('Name', name);
  }
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.sees('Locked');
}

/** The text of the first page of the PDF on screen. */
export const shownPdfText = phone =>
  phone.role('img', /^Page 1 of \d+\. \S/).getAttribute('aria-label');

/** Chooses the PIN that the day's first countersigner is locked in with. */
export async function choosePin(phone) {
  await phone.fill('PIN', '2468');
  await phone.fill('PIN again', '2468');
  await phone.tap('Start guest screen');
}

export async function takePhoneBack(phone) {
  await phone.tap(/^Continue as /);
  await phone.fill('PIN', '2468');
  await phone.tap('Unlock');
}
