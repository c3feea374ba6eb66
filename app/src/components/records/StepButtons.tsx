import { Button } from '../Button';

export interface Step {
  label: string;
  onPress(): void;
}

/** What can happen to a record next, for its bottom bar. The first is the main action. */
export function StepButtons({ steps }: { steps: readonly Step[] }) {
  return steps.map((step, index) => (
    <Button key={step.label} kind={index === 0 ? 'main' : 'plain'} {...step} />
  ));
}
