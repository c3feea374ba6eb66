export interface SealingTables {
  /** One row for each signed record that has no PDF yet and, after a restore, each uploaded PDF that may be ours. */
  sealJobs: {
    companyId: string;
    recordId: string;
    tableName: string;
    projectId: string;
    /** When it may next be taken up: null while it waits for a file, and the end of the lease while it runs. */
    dueAt: string | null;
    waitingFor: string | null;
    /** The file id of the PDF being built. Only the attempt that holds it may finish the job. */
    draftId: string | null;
    failures: number;
    damagedIds: string;
  };
  /** Numbers the seals, and finds one by its id alone. `facts` is what its public page tells. */
  sealChain: {
    id: string;
    companyId: string;
    projectId: string;
    epoch: string;
    number: number;
    sha256: string;
    facts: string;
  };
  /** Every certificate that this installation has sealed with. */
  sealCertificates: { fingerprint: string; pem: string };
  /** Files made on request, until their links expire. */
  handouts: {
    id: string;
    companyId: string;
    mediaType: string;
    expiresAt: string;
    /** Set where this is only a link to another handout's bytes. */
    blobId: string | null;
  };
  /** Reports that members have asked for. Their volumes are handouts. */
  reports: {
    id: string;
    companyId: string;
    projectId: string;
    memberId: string;
    name: string;
    choices: string;
    title: string;
    askedAt: string;
    /** When it may next be taken up: the end of the lease while it runs, and null once it has an outcome. */
    dueAt: string | null;
    attempts: number;
    percent: number;
    outcome: string | null;
    expiresAt: string;
  };
}
