import {
  companyType,
  derivedId,
  keyColumn,
  memberType,
  refuse,
  type Member,
  type Membership,
  type NewCompany,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { isCode, isSignUpClosed, setupCode } from './consoleCodes';
import type { Session } from './sessions';

/** An email's places in companies: active ones before invitations, then oldest first. */
export async function membershipsOf(
  { db }: ServerContext,
  email: string,
): Promise<Member[]> {
  const rows = await db
    .selectFrom('records')
    .select('data')
    .where('tableName', '=', memberType.table)
    .where(keyColumn(memberType, 'email'), '=', email)
    .execute();
  const rank = (member: Member) => `${member.status} ${member.createdAt}`;
  return rows
    .map(row => JSON.parse(row.data) as Member)
    .filter(member => member.status !== 'removed')
    .sort((a, b) => rank(a).localeCompare(rank(b)));
}

/** The companies that an email can switch between. */
export async function companiesOf(
  context: ServerContext,
  email: string,
): Promise<Membership[]> {
  const members = await membershipsOf(context, email);
  return Promise.all(
    members.map(async ({ companyId, role, status }) => {
      const records = context.ledger.read(companyId);
      const company = await records.get(companyType, companyId);
      return { companyId, role, status, name: company?.name ?? '' };
    }),
  );
}

/** Takes up the invitation, if it still is one. */
export function joinCompany(
  { ledger, installation }: ServerContext,
  { id, companyId }: Member,
): Promise<Member> {
  return ledger.write(companyId, async tx => {
    const member = await tx.get(memberType, id);
    if (!member || member.status === 'removed') {
      throw refuse.signedOut();
    }
    const userId = derivedId(installation.id, member.email);
    const joined: Member = { ...member, status: 'active', userId };
    if (member.status === 'invited') {
      tx.put(memberType, joined);
    }
    return joined;
  });
}

/** A request that is sent again, because its reply was lost, gets the same company. */
export function foundCompany(
  context: ServerContext,
  { email, tokenHash }: Session,
  { name, displayName, setupCode: typed, requestId = name }: NewCompany,
): Promise<Member> {
  const { ledger, installation } = context;
  const companyId = derivedId(installation.id, `${tokenHash} ${requestId}`);
  const memberId = derivedId(companyId, 'founder');
  const head = {
    companyId,
    createdBy: memberId,
    createdAt: new Date().toISOString(),
  };
  return ledger.write(companyId, async tx => {
    const founder = await tx.get(memberType, memberId);
    if (founder) {
      return founder;
    }
    if (isSignUpClosed(context)) {
      const other = await tx.trx
        .selectFrom('companies')
        .select('id')
        .where('id', '!=', companyId)
        .executeTakeFirst();
      if (other) {
        throw refuse.signUpClosed();
      }
      if (!isCode(typed, setupCode(context))) {
        throw refuse.wrongSetupCode();
      }
    }
    const member: Member = {
      ...head,
      id: memberId,
      userId: derivedId(installation.id, email),
      email,
      displayName,
      role: 'admin',
      status: 'active',
      allProjects: true,
      projectIds: [],
      invitedAt: null,
    };
    tx.put(companyType, { ...head, id: companyId, name });
    tx.put(memberType, member);
    return member;
  });
}
