import { createVideoShape } from '@gatebook/domain/videoFields';
import { z } from 'zod';

import DeletedBuiltInVideos from './DeletedBuiltInVideos';
import { formatVideoDuration, parseVideoDuration } from './videoDuration';
import { createVideo, deleteVideo, getVideo, updateVideo } from '../../api/videos';
import { videoCollection } from '../../caching/videoQueries';
import { usePolledRecord } from '../../hooks/usePolledRecord';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerWrite } from '../../hooks/useServerWrite';
import AppText from '../common/AppText';
import FormScreen from '../common/FormScreen';
import FormTextField from '../common/FormTextField';
import { TIME_INPUT, URL_INPUT } from '../common/inputPresets';
import { useEditForm } from '../common/useEditForm';
import { useSuccessHandler } from '../common/useSuccessHandler';

const videoShape = createVideoShape(z);
const videoFormSchema = z.object({
  ...videoShape,
  durationSec: z.string().transform(parseVideoDuration).pipe(videoShape.durationSec),
});

const FIELD_VIEWS = {
  title: { label: 'Title' },
  durationSec: { label: 'Length', format: formatVideoDuration },
  videoPath: { label: 'Link' },
};

function getVideoFormValues({ title = '', videoPath = '', durationSec }) {
  return { title, videoPath, durationSec: durationSec ? formatVideoDuration(durationSec) : '' };
}

/** Edits `route.params.video`, or creates a video when it is undefined. */
export default function EditVideoScreen({ route }) {
  const video = usePolledRecord(videoCollection, route.params?.video, getVideo);
  const id = useRecordId(video?.id);
  const { saveRecord, deleteRecord } = useServerWrite();

  const form = useEditForm({
    schema: videoFormSchema,
    record: video,
    fieldViews: FIELD_VIEWS,
    getFormValues: getVideoFormValues,
    onCreate: (fields) =>
      saveRecord(videoCollection, (client) => createVideo(client, { ...fields, id })),
    onSave: (edit) => saveRecord(videoCollection, (client) => updateVideo(client, id, edit)),
    onSuccess: useSuccessHandler('Video saved'),
  });

  function fillForm(builtInVideo) {
    form.methods.reset(getVideoFormValues(builtInVideo), { keepDefaultValues: true });
  }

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
      {!video && <DeletedBuiltInVideos onSelect={fillForm} />}
    </FormScreen>
  );
}
