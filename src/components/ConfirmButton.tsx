import { useState } from 'react';
import { Button } from './Button';
import { Dialog, type Question } from './Dialog';

export interface Confirmable extends Question {
  label: string;
  onConfirm(): void;
}

/** A button that asks first. */
export function ConfirmButton({ label, ...dialog }: Confirmable) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label={label} onPress={() => setAsking(true)} />
      {isAsking && <Dialog {...dialog} onClose={() => setAsking(false)} />}
    </>
  );
}
