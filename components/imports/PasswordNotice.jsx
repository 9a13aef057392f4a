import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';
import { buildPrintDocument, escapeHtml } from '../../utils/html';
import { getSheetFormat } from '../../utils/pageFormats';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';

const SLIP_CSS = `
section { padding: 14pt 0; border-bottom: 1pt dashed; line-height: 1.5; break-inside: avoid; }
h2 { font-size: 14pt; }
code { font-size: 14pt; }`;

function buildSlipHtml({ displayName, email, temporaryPassword }) {
  return `<section>
<h2>${escapeHtml(displayName)}</h2>
<p>Sign in to Gatebook as ${escapeHtml(email)}, then choose your own password.</p>
<p>Temporary password: <code>${escapeHtml(temporaryPassword)}</code></p>
</section>`;
}

/** It prints the passwords and does not share them, since a shared file is stored on the device. */
export default function PasswordNotice({ accounts }) {
  const { printing } = useServices();
  const { site } = useSession();
  const [printSlips] = useCommand(() =>
    printing.printHtml(
      buildPrintDocument({
        title: 'Temporary passwords',
        css: SLIP_CSS,
        bodyHtml: accounts.map(buildSlipHtml).join(''),
        pageFormat: getSheetFormat(site.timezone),
      })
    )
  );

  return (
    <>
      <Notice text="The temporary passwords are shown only now. Give each person theirs." />
      <ActionButton
        label="Print password slips"
        icon="print-outline"
        variant="secondary"
        onPress={printSlips}
      />
    </>
  );
}
