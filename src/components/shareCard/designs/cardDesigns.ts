import type { CardStyle } from '../../../models/shareCard';
import type { CardDesign } from '../cardDesign';
import { atlasDesign } from './AtlasOverlay';
import { classicDesign } from './ClassicOverlay';
import { posterDesign } from './PosterOverlay';
import { printDesign } from './PrintOverlay';
import { ringDesign } from './RingOverlay';

export const cardDesigns: Record<CardStyle, CardDesign> = {
  classic: classicDesign,
  ring: ringDesign,
  print: printDesign,
  poster: posterDesign,
  atlas: atlasDesign,
};
