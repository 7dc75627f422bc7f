import ImageViewerScreen from './ImageViewerScreen';
import TicketScreen from './TicketScreen';

export const ticketRoutes = [
  { name: 'Ticket', component: TicketScreen, getId: ({ params }) => params.ticketId },
  {
    name: 'ImageViewer',
    component: ImageViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
