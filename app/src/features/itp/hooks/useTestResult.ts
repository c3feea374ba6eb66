import { useRead } from '../../../hooks/useRead';
import { useParams } from '../../../navigation/useGo';
import { readTestResult } from '../application/testResults';

export type { TestInHand } from '../application/testResults';

/** The result that the route names. */
export const useTestResult = () =>
  useRead(readTestResult, useParams<'TestResult'>().resultId);
