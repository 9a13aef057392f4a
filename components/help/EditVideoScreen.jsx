import { createVideoShape } from '@gatebook/domain/videoFields';
import { z } from 'zod';

import { formatVideoDuration, parseVideoDuration } from './videoDuration';
import { createVideo, deleteVideo, updateVideo } from '../../api/videos';
import { videoCollection } from '../../caching/videoQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { TIME_INPUT, URL_INPUT } from '../common/inputPresets';
import { useSuccessHandler } from '../common/useSuccessHandler';
import { useValidatedForm } from '../common/useValidatedForm';

const videoShape = createVideoShape(z);
const videoFormSchema = z.object({
  ...videoShape,
  durationSec: z.string().transform(parseVideoDuration).pipe(videoShape.durationSec),
});

/** Edits `route.params.video`, or creates a video when it is undefined. */
export default function EditVideoScreen({ route }) {
  const video = route.params?.video;
  const id = useRecordId(video?.id);
  const { saveRecord, deleteRecord } = useServerWrite();

  const form = useValidatedForm({
    schema: videoFormSchema,
    defaultValues: {
      title: video?.title ?? '',
      videoPath: video?.videoPath ?? '',
      durationSec: video ? formatVideoDuration(video.durationSec) : '',
    },
    onSubmit: (values) =>
      saveRecord(videoCollection, (client) =>
        video ? updateVideo(client, id, values) : createVideo(client, { ...values, id })
      ),
    onSuccess: useSuccessHandler('Video saved'),
  });

  const deletion = {
    recordName: 'video',
    confirmationMessage: 'It leaves Help at every site.',
    onDelete: () => deleteRecord(videoCollection, id, (client) => deleteVideo(client, id)),
  };

  return (
    <FormScreen
      title={video ? 'Edit video' : 'New video'}
      form={form}
      submitLabel="Save video"
      deletion={video && deletion}>
      <FormTextField name="title" label="Title" isRequired nextField="durationSec" />
      <FormTextField
        name="durationSec"
        label="Length (minutes:seconds)"
        isRequired
        nextField="videoPath"
        {...TIME_INPUT}
      />
      <FormTextField name="videoPath" label="Link" isRequired {...URL_INPUT} />
      <AppText variant="secondary">
        Link to the video file itself, such as an MP4 that opens without signing in.
      </AppText>
    </FormScreen>
  );
}
