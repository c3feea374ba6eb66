import { ANSWERS, type Induction } from '@site-records/domain';
import { Card } from '../../../components/Card';
import { Words } from '../../../components/Words';

/** An induction's text, and its questions with their right answers. */
export const Wording = ({ induction }: { induction: Induction }) => (
  <Card>
    <Words selectable>{induction.contentText}</Words>
    {induction.questions.map(({ text, answerYes }, index) => (
      <Words key={index} kind="small" ink="quiet">
        {`${index + 1}. ${text} (${ANSWERS[answerYes ? 'yes' : 'no']})`}
      </Words>
    ))}
  </Card>
);
