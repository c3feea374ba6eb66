interface Invitation {
  inviter: string;
  company: string;
  /** The server's, where it is known. */
  address?: string;
  email: string;
}

/** What an invited person is told, by mail or through the share sheet. */
export const invitationText = ({
  inviter,
  company,
  address = 'Site Records',
  email,
}: Invitation) =>
  `${inviter} has added you to ${company}.\n\nOpen ${address} and sign in with ${email}. There is no password: you get a one-time code.`;
