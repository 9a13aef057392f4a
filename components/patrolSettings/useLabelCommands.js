import { buildLabelSheet } from './checkpointLabels';
import { useServices } from '../../contexts/storesContext';
import { useCommand } from '../../hooks/useCommand';
import { useSession } from '../../hooks/useSession';

/** Returns `{printProps, shareProps}`: the `onPress` and `isBusy` of two ActionButtons. */
export function useLabelCommands(checkpoints) {
  const { printing } = useServices();
  const { site } = useSession();

  const [printLabels, isPrinting] = useCommand(async () => {
    await printing.printHtml(await buildLabelSheet(site, checkpoints));
  });
  const [shareLabels, isSharing] = useCommand(async () => {
    const labelSheet = await buildLabelSheet(site, checkpoints);
    await printing.sharePdf({ ...labelSheet, fileName: 'checkpoint-labels.pdf' });
  });

  return {
    printProps: { onPress: printLabels, isBusy: isPrinting },
    shareProps: { onPress: shareLabels, isBusy: isSharing },
  };
}
