// The timeline rests on a browser's dragging and sticky edges, so the installed app has the list at every size.
export { VehicleList as Board } from '../VehicleList';
