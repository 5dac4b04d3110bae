import type { Idea } from '../../domain/entities/idea';
import { placementMessages } from './placementMessages';
import { formatCentimetres, formatSize, sizeMessages } from './sizeMessages';
import { styleMessages } from './styleMessages';
import { joinDetails } from './textFormats';

/** Replaces the space after each number with a no-break space. */
export function preventUnitWrapping(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}

/** `Left forearm · 16 cm`; empty if the idea has neither. */
export function formatPlacementAndSize({ placement, sizeCm }: Idea): string {
  return joinDetails(
    placement,
    sizeCm !== undefined && preventUnitWrapping(formatCentimetres(sizeCm)),
  );
}

/** The text that is shared with the references. Fields without a value are omitted. */
export function formatIdeaSummary(idea: Idea): string {
  const { title, placement, sizeCm, style, description } = idea;
  const details = [
    placement && `${placementMessages.label}: ${placement}`,
    sizeCm && `${sizeMessages.label}: about ${formatSize(sizeCm)}`,
    style && `${styleMessages.label}: ${style}`,
  ];
  const paragraphs = [
    `Tattoo idea: ${title}`,
    details.filter(Boolean).join('\n'),
    description,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
