import type { FoundPlace } from '@ambufleet/core/api/places';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { describeFar } from './whereItLies';

interface PlaceQuestionProps {
  /** A far place to confirm. Without one, the question is which of the list is meant. */
  about?: FoundPlace;
  onConfirm: (found: FoundPlace) => void;
}

export function PlaceQuestion({ about, onConfirm }: PlaceQuestionProps) {
  if (!about?.far)
    return (
      <Notice
        tone="amber"
        title="Which one?"
        message="Ask the caller, then choose from the list or add a landmark."
      />
    );
  return (
    <Notice
      tone="amber"
      title={`${about.name} is far away`}
      message={describeFar(about.far)}
      action={<Button size="small" kind="secondary" label="Yes, use it" onPress={() => onConfirm(about)} />}
    />
  );
}
