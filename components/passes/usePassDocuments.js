import { buildBadgeDocument, buildPassDocument } from './passHtml';
import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';

/** The button handlers that share the pass and print the badge of `visit`. Both work offline. */
export function usePassDocuments(visit) {
  const { printing } = useServices();
  const { site } = useSession();
  const [sharePass] = useCommand(async () =>
    printing.sharePdf({ ...(await buildPassDocument(visit, site)), fileName: 'visitor-pass.pdf' })
  );
  const [printBadge] = useCommand(async () =>
    printing.printHtml(await buildBadgeDocument(visit, site))
  );
  return { sharePass, printBadge };
}
