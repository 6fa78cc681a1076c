export { DraggedPanel as MapPanel } from './DraggedPanel';
