ALTER TABLE `outbox` ADD `receipt` text;--> statement-breakpoint
ALTER TABLE `outbox` ADD `resentFrom` text;--> statement-breakpoint
ALTER TABLE `outbox` ADD `ledTo` text;--> statement-breakpoint
ALTER TABLE `files` ADD `resent` integer DEFAULT false NOT NULL;--> statement-breakpoint
-- Release 0.1.0 gave no receipts, so each change that a server has taken gets one from what the device knows.
CREATE TEMP TABLE held AS
SELECT value ->> 'id' AS id, value ->> 'after' AS afterStep, value -> 'fileIds' AS fileIds
FROM json_each((SELECT value FROM facts WHERE name = 'heldSteps'));
--> statement-breakpoint
UPDATE outbox SET receipt = (
  SELECT json_patch('{}', json_object(
    'seq', 0,
    'at', coalesce(
      payload ->> 'firstReceivedAt',
      iif(afterSigning, NULL, coalesce(server ->> 'firstReceivedAt', server ->> 'receivedAt')),
      outbox.at
    ),
    'afterSigning', iif(afterSigning, json('true'), NULL),
    'number', iif(outbox.tableName = 'rfi', coalesce(payload ->> 'number', server ->> 'number'), NULL),
    'afterStep', coalesce(
      (SELECT afterStep FROM held WHERE held.id = outbox.id),
      (SELECT earlier.value ->> 'at'
        FROM json_each(server, '$.history') AS own, json_each(server, '$.history') AS earlier
        WHERE own.value ->> 'at' = outbox.at AND earlier.key < own.key
          AND earlier.value ->> 'from' IS NOT earlier.value ->> 'status'
        ORDER BY earlier.key DESC)
    )
  ))
  FROM (SELECT (SELECT server FROM records WHERE tableName = outbox.tableName AND id = outbox.recordId) AS server)
)
WHERE state IN ('sent', 'done') OR afterSigning
  OR payload ->> 'firstReceivedAt' IS NOT NULL
  OR (tableName = 'rfi' AND payload ->> 'number' IS NOT NULL);
--> statement-breakpoint
-- A restore that was under way: it had set every baseSeq to 0, and stored the steps that it held back as done.
UPDATE outbox SET state = 'pending', doneAt = NULL WHERE id IN (SELECT id FROM held);
--> statement-breakpoint
UPDATE files SET state = 'pending', doneAt = NULL
WHERE id IN (SELECT value FROM held, json_each(fileIds));
--> statement-breakpoint
UPDATE outbox SET resentFrom = '0.1.0', ledTo = payload ->> 'firstReceivedAt'
WHERE state = 'pending' AND baseSeq = 0 AND EXISTS (SELECT 1 FROM facts WHERE name = 'heldSteps');
--> statement-breakpoint
UPDATE files SET resent = true
WHERE state = 'pending' AND EXISTS (SELECT 1 FROM facts WHERE name = 'heldSteps');
--> statement-breakpoint
DROP TABLE held;
--> statement-breakpoint
DELETE FROM facts WHERE name IN ('heldSteps', 'deviceId');
--> statement-breakpoint
ALTER TABLE `outbox` DROP COLUMN `afterSigning`;
