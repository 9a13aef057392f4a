import { buildEdit } from '@gatebook/domain/edits';
import { useState } from 'react';

import ExtendPassSheet from './ExtendPassSheet';
import { compareHolderNames } from './passGroups';
import { formatPersonCount } from './passText';
import { useServices, useStores } from '../../contexts/storesContext';
import { useActionBatch } from '../../hooks/useActionBatch';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { buildRevokePassAction, buildUpdatePassAction } from '../../offline/recurringPassActions';
import { capitalizeText } from '../../utils/text';
import MenuRow from '../common/MenuRow';
import Panel from '../common/Panel';
import { buildRecurringPassDocument } from '../passes/passHtml';

function describePasses({ length }) {
  return length === 1 ? 'pass' : `${length} passes`;
}

/** The commands on one or more unrevoked `passes`. All of them work offline. */
export default function PassMenu({ passes, onEdit }) {
  const { feedback } = useStores();
  const { printing } = useServices();
  const { site } = useSession();
  const submitActions = useActionBatch();
  const [isExtending, setIsExtending] = useState(false);
  const subject = describePasses(passes);

  function buildDocument() {
    return buildRecurringPassDocument([...passes].sort(compareHolderNames), site);
  }

  async function submitChanges(actionInputs, verb) {
    const actionResult = await submitActions(actionInputs);
    const message = capitalizeText(`${describePasses(actionInputs)} ${verb}`);
    feedback.showSuccessMessage(message, actionResult);
  }

  const [sharePasses] = useCommand(async () =>
    printing.sharePdf({ ...(await buildDocument()), fileName: 'multi-day-pass.pdf' })
  );
  const [printPasses] = useCommand(async () => printing.printHtml(await buildDocument()));

  const [extendPasses] = useCommand((lastDate) => {
    setIsExtending(false);
    const actionInputs = passes
      .filter((pass) => pass.lastDate < lastDate)
      .map((pass) => buildUpdatePassAction(pass, buildEdit(pass, { lastDate })));
    return submitChanges(actionInputs, 'extended');
  });

  const [revokePasses] = useCommand(async () => {
    const holders =
      passes.length === 1 ? passes[0].visitor.fullName : formatPersonCount(passes.length);
    const isConfirmed = await feedback.requestConfirmation({
      title: `Revoke ${subject}?`,
      message: `${holders} will be stopped at the gate, but can still check out. This cannot be undone.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) await submitChanges(passes.map(buildRevokePassAction), 'revoked');
  });

  return (
    <>
      <Panel>
        <MenuRow
          title={`Share ${subject}`}
          icon="qr-code-outline"
          tone="green"
          isCommand
          onPress={sharePasses}
        />
        <MenuRow
          title={`Print ${subject}`}
          icon="print-outline"
          tone="green"
          isCommand
          onPress={printPasses}
        />
        <MenuRow
          title={`Extend ${subject}`}
          icon="calendar-outline"
          isCommand
          onPress={() => setIsExtending(true)}
        />
        <MenuRow title={`Edit ${subject}`} icon="create-outline" onPress={onEdit} />
        <MenuRow
          title={`Revoke ${subject}`}
          icon="close-circle-outline"
          tone="amber"
          isCommand
          onPress={revokePasses}
        />
      </Panel>
      {isExtending && (
        <ExtendPassSheet
          lastDate={passes.map((pass) => pass.lastDate).sort()[0]}
          onSubmit={extendPasses}
          onClose={() => setIsExtending(false)}
        />
      )}
    </>
  );
}
