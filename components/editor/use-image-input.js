import { useEffect, useEffectEvent } from 'react';
import { parseField } from '../../catalog/fields';
import { getToday } from '../../global/clock';
import { discardDraft } from '../../global/drafts';
import {
  discardImage,
  downloadImage,
  openPermissionSettings,
  pickImage,
  recoverPickedImage,
} from '../../global/images';
import { showErrorToast } from '../../global/toasts';
import { useTask } from '../ui/use-task';

/** The ways to set the form's image. One `task` tracks whichever of them is running. */
export function useImageInput({ form, editedId, isRecovered }) {
  const task = useTask();
  const { values, updateValues } = form;
  const draft = { id: editedId, values };

  /** Runs `loadImage` and puts its file in the form. `url` is null for the user's own photo. */
  function setImageFrom(loadImage, url = null) {
    return task.run(async (options) => {
      const imageFile = await loadImage(options);
      if (options.signal.aborted) await discardImage(imageFile);
      else if (imageFile) updateValues({ imageFile, imageFileUrl: url, imageUrl: url ?? '' });
    });
  }

  function fetchTypedUrl() {
    const { value: url } = parseField('imageUrl', values.imageUrl, getToday());
    form.setFieldTouched('imageUrl');
    if (url) setImageFrom((options) => downloadImage(url, options), url);
  }

  function removeImage() {
    task.clearError();
    updateValues({ imageFile: null, imageFileUrl: null, imageUrl: '' });
  }

  const recoverImage = useEffectEvent(() => setImageFrom(recoverPickedImage));
  useEffect(() => {
    if (!isRecovered) return undefined;
    recoverImage();
    return () => {
      discardDraft();
    };
  }, [isRecovered]);

  // Deletes the file once it leaves the form, unless a saved puzzle references it.
  useEffect(() => {
    return () => {
      discardImage(values.imageFile);
    };
  }, [values.imageFile]);

  return {
    task,
    pickFrom: (source) => setImageFrom(() => pickImage(source, draft)),
    openSettings: () => openPermissionSettings(draft).catch(showErrorToast),
    fetchTypedUrl,
    removeImage,
  };
}
