import { CONTACT_OUTCOME_LABELS, CONTACT_OUTCOMES } from '@gatebook/domain/hosts';
import { isOpenVisit } from '@gatebook/domain/visits';

import HostContactRow from './HostContactRow';
import { listVisitHosts, useHosts } from './hostDirectory';
import { useServices, useStores } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSiteTime } from '../../hooks/useSiteTime';
import { buildContactHostAction } from '../../offline/hostActions';
import { joinParts } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import Notice from '../common/Notice';

const OUTCOME_TONES = { told: 'green', no_answer: 'amber' };

/** The attempts to reach the host of `visit`, and while it is open, the buttons for another. */
export default function VisitHostCard({ visit }) {
  const { createId } = useServices();
  const { clock, outbox } = useStores();
  const { formatTimestamp } = useSiteTime();
  const siteHosts = useHosts();
  const hosts = isOpenVisit(visit) ? listVisitHosts(siteHosts, visit) : [];
  const { hostContactAttempts = [] } = visit;

  const [recordOutcome] = useCommand((outcome) => {
    const attempt = { id: createId(), outcome, attemptedAt: clock.getTimestamp() };
    return outbox.submitAction(buildContactHostAction(visit, attempt));
  });

  const attemptNotices = hostContactAttempts.map(({ id, outcome, attemptedAt, guardName }) => (
    <Notice
      key={id}
      tone={OUTCOME_TONES[outcome]}
      text={joinParts(
        `Host: ${CONTACT_OUTCOME_LABELS[outcome]}`,
        formatTimestamp(attemptedAt),
        guardName
      )}
    />
  ));

  if (hosts.length === 0) return attemptNotices;
  return (
    <Card>
      {hosts.map((host) => (
        <HostContactRow key={host.id} host={host} visitor={visit.visitor} />
      ))}
      <ButtonRow>
        {CONTACT_OUTCOMES.map((outcome) => (
          <ActionButton
            key={outcome}
            label={CONTACT_OUTCOME_LABELS[outcome]}
            variant="secondary"
            isCompact
            onPress={() => recordOutcome(outcome)}
          />
        ))}
      </ButtonRow>
      {attemptNotices}
    </Card>
  );
}
