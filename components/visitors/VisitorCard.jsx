import { describeVisitor } from './describeVisitor';
import IconCircle from '../common/IconCircle';
import RecordCard from '../common/RecordCard';

/** Other props are passed to the RecordCard. */
export default function VisitorCard({ visitor, ...cardProps }) {
  return (
    <RecordCard
      title={visitor.fullName}
      subtitle={describeVisitor(visitor)}
      leading={<IconCircle icon="person-outline" tone={visitor.erasedAt ? 'grey' : 'violet'} />}
      {...cardProps}
    />
  );
}
