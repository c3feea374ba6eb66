import { randomUUID } from 'node:crypto';
import { everyRole } from '../../testing/everyRole';
import { testServer } from '../../testing/testServer';

const served = new Set();
let secrets, server, callers, job, companyId, project;
beforeAll(async () => {
  server = await testServer({}, http =>
    http.addHook('onRoute', ({ method, url }) =>
      [method]
        .flat()
        .filter(one => one !== 'HEAD')
        .forEach(one => served.add(`${one} ${url}`)),
    ),
  );
  ({ callers, job } = await everyRole(server));
  project = await callers.admin.one('project', job.projectId);
  ({ companyId } = project);
  secrets = (await callers.admin.pull()).records
    .filter(({ data }) => data.projectId === project.id)
    .map(record => record.id)
    .concat(project.inductionCode);
});
afterAll(() => server.stop());

const ROLES = [
  'admin',
  'member',
  'subcontractor',
  'removed',
  'outsider',
  'newcomer',
  'nobody',
];

const everyone = status => ROLES.map(() => status);
const ANY_TOKEN = [200, 200, 200, 401, 200, 200, 401];
const OWN_COMPANY = [200, 200, 200, 401, 200, 403, 401];
const NOT_THEIRS = [404, 404, 404, 401, 404, 403, 401];
const OWN_STAFF = [200, 200, 403, 401, 200, 403, 401];
const THIS_COMPANY = [200, 200, 200, 401, 404, 403, 401];
const THIS_STAFF = [200, 200, 403, 401, 404, 403, 401];

const forgedLink = () => [
  `/blobs/${companyId}/${job.photoId}?expires=${Date.now() + 60_000}&signature=${'0'.repeat(64)}`,
];
const wrongSiteCode = route => [
  route.replace(
    ':companyId/:projectId/:code',
    `${companyId}/${project.id}/AAAAAAAAAAAA`,
  ),
];

const wrongLink = route => [
  route
    .replace(/:token|\*/, 'A'.repeat(86))
    .replace(':id', job.ids.releaseRequest)
    .replace(':fileId', job.photoId),
];

const ANNOUNCING = [
  [200, 200, 200, 401, 424, 403, 401],
  path => [
    path,
    {
      id: randomUUID(),
      projectId: project.id,
      kind: 'photo',
      size: 1,
      sha256: '0'.repeat(64),
    },
  ],
];

/** Each route: the status for each of ROLES, and what gives the path and body to try. */
const ROUTES = {
  'GET /*': [everyone(404), () => ['/records.sqlite']],
  'GET /health': [everyone(200)],
  'POST /auth/code': [
    everyone(200),
    path => [path, { email: `${randomUUID()}@example.com` }],
  ],
  'POST /auth/verify': [
    everyone(401),
    path => [path, { email: callers.admin.member.email, code: '000000' }],
  ],
  'GET /blobs/:companyId/:id': [everyone(403), forgedLink],
  'PUT /blobs/:companyId/:id': [everyone(403), forgedLink],
  'PATCH /blobs/:companyId/:id': [everyone(403), forgedLink],
  'GET /blobs/handouts/:id': [
    everyone(403),
    () => [`/blobs/handouts/${job.pdfId}`],
  ],
  'GET /public/sent/:companyId/:token/:place': [
    everyone(404),
    () => [`/public/sent/${companyId}/${job.ids.dispatch}/1`],
  ],
  ...Object.fromEntries(
    [
      'GET /public/requests/*',
      'GET /public/requests/:token',
      'GET /public/requests/:token/:id',
      'POST /public/requests/:token/:id',
      'POST /public/requests/:token/:id/opened',
      'GET /public/requests/:token/:id/photos/:fileId',
      'GET /public/requests/:token/:id/sealed.pdf',
    ].map(route => [route, [everyone(404), wrongLink]]),
  ),
  'GET /public/seals/:id': [
    everyone(200),
    () => [`/public/seals/${job.ids.seal}`],
  ],
  'GET /public/induction/:companyId/:projectId/:code': [
    everyone(401),
    wrongSiteCode,
  ],
  'POST /public/induction/:companyId/:projectId/:code': [
    everyone(401),
    wrongSiteCode,
  ],

  'GET /sync/pull': [OWN_COMPANY],
  'POST /sync/push': [OWN_COMPANY, path => [path, { items: [] }]],
  'GET /morning-mail': [OWN_COMPANY],
  'POST /morning-mail': [OWN_COMPANY, path => [path, { wanted: true }]],
  'POST /files': ANNOUNCING,
  'POST /files/resent': ANNOUNCING,
  'GET /files/:id': [THIS_COMPANY, () => [`/files/${job.photoId}`]],
  'GET /files/:id/thumbnail': [
    THIS_COMPANY,
    () => [`/files/${job.photoId}/thumbnail`],
  ],
  'POST /files/:id/complete': [
    THIS_COMPANY,
    () => [`/files/${job.photoId}/complete`],
  ],
  'POST /archive/links': [OWN_STAFF, path => [path, { ids: [job.photoId] }]],
  'POST /archive/last-seals': [
    OWN_STAFF,
    path => [path, { projectIds: [job.projectId] }],
  ],
  'GET /sealing/:id': [OWN_STAFF, () => [`/sealing/${job.ids.diarySignoff}`]],
  'POST /release-requests/:id/link': [
    THIS_STAFF,
    () => [`/release-requests/${job.ids.releaseRequest}/link`],
  ],
  'POST /itps/:id/bundle': [THIS_STAFF, () => [`/itps/${job.itpId}/bundle`]],
  'POST /projects/:projectId/diary-report': [
    THIS_STAFF,
    () => [
      `/projects/${project.id}/diary-report`,
      { report: 'delays', first: '2026-03-02', last: '2026-03-02' },
    ],
  ],
  'POST /projects/:projectId/reports/diary': [
    THIS_STAFF,
    () => [
      `/projects/${project.id}/reports/diary`,
      { report: 'delays', first: '2026-03-02', last: '2026-03-02' },
    ],
  ],
  'POST /projects/:projectId/reports/conformance': [
    THIS_STAFF,
    () => [`/projects/${project.id}/reports/conformance`, {}],
  ],
  'POST /projects/:projectId/reports/lot-record': [
    THIS_STAFF,
    () => [`/projects/${project.id}/reports/lot-record`, { itpId: job.itpId }],
  ],
  'GET /projects/:projectId/reports': [
    THIS_COMPANY,
    () => [`/projects/${project.id}/reports`],
  ],
  'GET /reports/:id': [NOT_THEIRS, () => [`/reports/${randomUUID()}`]],
  'POST /reports/:id/remove': [
    NOT_THEIRS,
    () => [`/reports/${randomUUID()}/remove`],
  ],
  'POST /reports/:id/volumes/:volume': [
    NOT_THEIRS,
    () => [`/reports/${randomUUID()}/volumes/1`],
  ],
  'POST /company/logo': [
    [200, 403, 403, 401, 200, 403, 401],
    path => [path, { image: null }],
  ],
  'POST /projects/:id/induction-poster': [
    THIS_STAFF,
    () => [
      `/projects/${project.id}/induction-poster`,
      { inductionCode: project.inductionCode },
    ],
  ],

  'POST /restore/code': [
    [403, 403, 403, 401, 403, 403, 401],
    path => [path, { code: '0000 0000 0000' }],
  ],
  'GET /companies': [ANY_TOKEN],
  'POST /auth/switch': [
    [200, 200, 200, 401, 404, 404, 401],
    path => [path, { companyId }],
  ],
  'POST /companies': [
    ANY_TOKEN,
    path => [path, { name: 'Second', displayName: 'Sample Admin' }],
  ],
  // Last, since it ends the tokens.
  'POST /auth/sign-out': [ANY_TOKEN],
};

/** To a member without the project, what belongs to it is as another company's. These differ, being about the company. */
const ELSEWHERE = {
  'POST /company/logo': 403,
  'POST /auth/switch': 200,
  'POST /files': 403,
  // Just after a restore, their access may be yet to come back.
  'POST /files/resent': globalThis.ON_RESTORED_SERVER ? 424 : 403,
};

/** A row's statuses by role, with those that follow from it for the callers who are limited to a project. */
function expectedOf(route, statuses) {
  const by = Object.fromEntries(ROLES.map((role, i) => [role, statuses[i]]));
  const elsewhere = ELSEWHERE[route] ?? by.outsider;
  return {
    ...by,
    limited: by.member,
    elsewhere,
    otherSubcontractor: by.subcontractor === 200 ? elsewhere : by.subcontractor,
  };
}

test('every route has a row here, but for the scripts of public pages', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(
    [...served].filter(route => !/^GET \S+\.js$/.test(route)).sort(),
  );
});

test.each(Object.entries(ROUTES))(
  '%s',
  async (route, [statuses, request = path => [path]]) => {
    const [method, pattern] = route.split(' ');
    const expected = expectedOf(route, statuses);
    const answers = {};
    for (const role of Object.keys(callers)) {
      const [path, body] = request(pattern);
      const { token } = callers[role];
      const reply = await fetch(server.url + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
      });
      const text = await reply.text();
      if (['removed', 'outsider', 'newcomer', 'nobody'].includes(role)) {
        expect(text).not.toContain(companyId);
      }
      // A seal's page is for whoever holds its PDF.
      const inProject = ['admin', 'member', 'limited', 'subcontractor'];
      if (!inProject.includes(role) && !path.startsWith('/public/seals/')) {
        expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
      }
      answers[role] = reply.status;
    }
    expect(answers).toEqual(expected);
  },
);
