import type { FieldName } from '@flower/domain/checking';
import { createContext } from 'react';
import type { TextInput } from 'react-native';

/** Moves between the form's inputs at once. react-hook-form's own `setFocus` waits a tick, which a fast typist outruns. */
export class FieldFocus {
  private readonly inputs = new Map<FieldName, TextInput | null>();
  private readonly undecided = new Set<() => void>();
  private follower?: (name: FieldName) => void;
  /** The input that last had the cursor. */
  current?: FieldName;

  register(name: FieldName, input: TextInput | null): () => void {
    this.inputs.set(name, input);
    return () => void this.inputs.delete(name);
  }

  follow(follower: (name: FieldName) => void): () => void {
    this.follower = follower;
    return () => (this.follower = undefined);
  }

  arrivedAt(name: FieldName): void {
    this.current = name;
    this.follower?.(name);
  }

  onSettle(decide: () => void): () => void {
    this.undecided.add(decide);
    return () => void this.undecided.delete(decide);
  }

  /** Decides any offers that are open, as leaving their input would. */
  settle(): void {
    [...this.undecided].forEach((decide) => decide());
  }

  /** Goes to the first of these that exists, with its text selected so that typing replaces it. */
  moveTo(...names: FieldName[]): void {
    const input: (TextInput & { select?: () => void }) | undefined = names
      .flatMap((name) => this.inputs.get(name) ?? [])
      .at(0);
    input?.focus();
    input?.select?.();
  }
}

export const FieldFocusContext = createContext(new FieldFocus());
