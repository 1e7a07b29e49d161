export { EnergyMark } from './EnergyMark';
export { FitBadges } from './FitBadges';
export { KeyBadge } from './KeyBadge';
export { PriorityPicker } from './PriorityPicker';
export { RestoreTrack } from './RestoreTrack';
export { Spine, type SpineLine } from './Spine';
export { TrackName } from './TrackName';
export { TrackRow, useTrackRowHeight, type TrackRowProps } from './TrackRow';
