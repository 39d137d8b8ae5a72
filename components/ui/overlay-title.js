import Text from './text';

export const OVERLAY_TITLE_ID = 'overlay-title';

/** The heading of a sheet or dialog, which is also the accessible name of the Modal around it. */
export default function OverlayTitle(props) {
  return <Text id={OVERLAY_TITLE_ID} role="heading" size={18} weight="semibold" {...props} />;
}
