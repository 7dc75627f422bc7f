import BookMeetingScreen from './BookMeetingScreen';

export const calendarRoutes = [{ name: 'BookMeeting', component: BookMeetingScreen }];
