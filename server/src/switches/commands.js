import { Command } from 'commander';

export function createSwitchesCommand() {
  return new Command('switches');
}
