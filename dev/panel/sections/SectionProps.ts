import type {Simulator} from '../../simulator/createSimulator';

export interface SectionProps {
  simulator: Simulator;
}
