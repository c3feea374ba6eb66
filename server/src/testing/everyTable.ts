import { randomUUID } from 'node:crypto';
import { newPassCode } from '@site-records/domain';
import { SLAB_STAGES } from '../../../domain/src/testing/sampleRecords';
import { LABOUR_TABLES } from './labourTables';
import { LOT_TABLES } from './lotTables';
import { SENDING_TABLES } from './sendingTables';
import { AT, LATER, signature } from './sampleSigning';

const visitor = ({ projectId, inductionId, wordingId, signatureId }) => ({
  projectId,
  inductionId,
  wordingId,
  personName: 'Sample Worker',
  company: 'Sample Steel',
  phone: '0400 000 000',
  inductedAt: AT,
  signatureImageId: signatureId,
});

const QUESTIONS = [{ label: 'Slump', kind: 'text' }];

/**
 * One row for each table. The access and bad-input tests fail for a table that has none.
 * `writers`: 'admins', 'staff', or 'server' where nobody pushes it.
 * `shared`: whether a subcontractor on the project reads any of it.
 * `create`: a valid payload, from a `furnishedJob`. Left out where only the server makes one.
 * `change`: a valid update. Left out where there is nothing to change.
 */
export const EVERY_TABLE = {
  ...LOT_TABLES,
  ...SENDING_TABLES,
  ...LABOUR_TABLES,
  company: { writers: 'admins', shared: true, change: { name: 'Renamed' } },
  conflict: { writers: 'staff', change: { status: 'settled' } },
  defect: {
    writers: 'staff',
    shared: true,
    create: ({ projectId, photoId, assigneeId }) => ({
      projectId,
      title: 'Cracked tile',
      photoIds: [photoId],
      assigneeMemberId: assigneeId,
      history: [{ id: 'a', from: 'open', status: 'open', note: 'By the door' }],
    }),
    change: { title: 'Two cracked tiles' },
  },
  delay: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      cause: 'rain',
      from: AT,
      to: LATER,
    }),
    change: { cause: 'wind' },
  },
  delivery: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      supplier: 'Sample Concrete',
      receivedAt: AT,
    }),
    change: { items: '6 m³' },
  },
  diaryDay: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      date: '2026-03-02',
      notes: [{ id: 'a', text: 'Poured the slab' }],
      crews: [{ id: 'a', company: 'Sample Steel', people: 4 }],
      plant: [{ id: 'a', name: 'Boom pump' }],
    }),
    change: { workforce: 9 },
  },
  diarySignoff: {
    writers: 'staff',
    create: job => ({
      projectId: job.projectId,
      date: '2026-03-02',
      entries: [
        {
          key: 'a',
          kind: 'note',
          table: 'diaryDay',
          recordId: 'a',
          title: 'Note',
        },
      ],
      ...signature(job),
    }),
  },
  drawing: {
    writers: 'admins',
    shared: true,
    create: ({ projectId, pdfId }) => ({
      projectId,
      number: `A-${randomUUID()}`,
      revisions: [{ rev: 'A', fileId: pdfId }],
    }),
    change: { title: 'Ground floor' },
  },
  file: { writers: 'server', shared: true },
  formEntry: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      fields: QUESTIONS,
      values: { Slump: '80 mm' },
    }),
  },
  formTemplate: {
    writers: 'admins',
    create: () => ({ fields: QUESTIONS }),
    change: { name: 'Concrete test' },
  },
  incident: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      occurredAt: AT,
      type: 'injury',
      description: 'Cut hand',
    }),
    change: { actions: 'First aid' },
  },
  induction: {
    writers: 'admins',
    create: ({ projectId }) => ({
      projectId,
      contentText: 'Wear a hard hat.',
      questions: [{ text: 'Must you wear a hard hat?', answerYes: true }],
    }),
    change: { contentText: 'Wear a hard hat and boots.' },
  },
  inductionPass: {
    writers: 'staff',
    create: job => ({ ...visitor(job), code: newPassCode() }),
    change: { company: 'Sample Formwork' },
  },
  inductionWording: { writers: 'server' },
  itp: {
    writers: 'staff',
    create: ({ projectId, templateId }) => ({
      projectId,
      templateId,
      location: 'Lot 5',
    }),
  },
  itpAttachment: {
    writers: 'staff',
    create: ({ projectId, itpId, pdfId }) => ({
      projectId,
      itpId,
      title: '28-day strength',
      kind: 'pdf',
      fileId: pdfId,
    }),
  },
  itpMove: { writers: 'staff', create: ({ itpId }) => ({ itpId }) },
  itpStageResult: {
    writers: 'staff',
    create: ({ itpId, photoId }) => ({
      itpId,
      stageId: 'set-out',
      results: [
        {
          itemId: 'grid',
          outcome: 'pass',
          note: 'Within 2 mm',
          photoIds: [photoId],
        },
      ],
    }),
    change: { results: [{ itemId: 'levels', outcome: 'na' }] },
  },
  itpSummary: { writers: 'server' },
  itpTemplate: {
    writers: 'admins',
    create: () => ({ name: 'Footings', stages: SLAB_STAGES }),
    change: { name: 'Strip footings' },
  },
  itpTemplateVersion: { writers: 'server' },
  location: {
    writers: 'staff',
    create: ({ projectId }) => ({ projectId, name: 'Block A' }),
    change: { name: 'Block B' },
  },
  mail: { writers: 'server' },
  member: {
    writers: 'admins',
    shared: true,
    create: () => ({ email: `${randomUUID()}@example.com` }),
    change: { role: 'admin' },
  },
  missingPhotos: {
    writers: 'admins',
    create: ({ projectId }) => ({
      projectId,
      recordId: randomUUID(),
      fileIds: [randomUUID()],
      reason: 'The phone was lost',
    }),
  },
  observation: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      type: 'safety',
      note: 'Open trench',
    }),
    change: { type: 'quality' },
  },
  permit: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      kind: 'Hot work',
      validFrom: AT,
      validTo: LATER,
    }),
    change: { status: 'active' },
  },
  project: {
    writers: 'admins',
    shared: true,
    create: () => ({ name: 'Hall' }),
    change: { name: 'Town hall' },
  },
  restoration: { writers: 'admins', change: { status: 'confirmed' } },
  rfi: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      question: 'Which lintel?',
      requiredBy: '2026-03-09',
    }),
    change: { response: 'The 150 PFC' },
  },
  safetyWalk: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      items: [{ id: 'a', text: 'Edges are guarded' }],
    }),
    change: { results: [{ itemId: 'a', outcome: 'pass' }] },
  },
  seal: { writers: 'server' },
  siteAttendance: {
    writers: 'staff',
    create: job => ({ ...visitor(job), signInAt: AT }),
    change: { signOutAt: LATER },
  },
  siteInstruction: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      givenBy: 'Engineer',
      text: 'Add two bars',
      givenAt: AT,
    }),
    change: { text: 'Add three bars' },
  },
  sitePhoto: {
    writers: 'staff',
    create: ({ projectId, photoId }) => ({
      projectId,
      photoIds: [photoId],
      takenAt: AT,
    }),
    change: { caption: 'North wall' },
  },
  swms: {
    writers: 'staff',
    shared: true,
    create: ({ projectId, pdfId }) => ({
      projectId,
      activity: 'Work at height',
      fileId: pdfId,
      acknowledgements: [{ id: 'a', name: 'Sample Worker' }],
    }),
    change: { acknowledgements: [{ id: 'b', name: 'Second Worker' }] },
  },
  walkTemplate: {
    writers: 'admins',
    create: () => ({ name: 'Weekly', items: SLAB_STAGES[0].items }),
    change: { name: 'Daily' },
  },
};
