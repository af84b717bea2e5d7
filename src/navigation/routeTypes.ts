import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListMyBookingsApiArg, ListMyClassesApiArg } from '../services/api/generatedApi';
import type { ReportSubject } from '../types/reportSubject';

export type BookingPeriod = NonNullable<ListMyBookingsApiArg['period']>;
export type ClassTab = ListMyClassesApiArg['tab'];

export type SignInParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
};

export type TabParamList = {
  Discover: undefined;
  Map: undefined;
  MySpace: { role: 'student' | 'teacher'; period?: BookingPeriod; classTab?: ClassTab } | undefined;
  Chats: undefined;
  Profile: undefined;
};

export type MainParamList = {
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditProfile: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  Report: ReportSubject;
  Payouts: undefined;
  ClassDetail: { classId: string };
  TeacherProfile: { teacherId: string };
  CreateClass: undefined;
  EditClass: { classId: string };
  DuplicateClass: { classId: string };
  ExtendSeries: { classId: string };
  Enrollments: { classId: string };
  Waitlist: { classId: string };
  Reviews: { teacherId: string };
  WriteReview: { bookingId: string };
  Announcement: { classId: string };
  Earnings: undefined;
  Conversation: { conversationId: string };
  Notifications: undefined;
  Booking: { bookingId: string };
};

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;

export type MainScreenProps<Name extends keyof MainParamList> = NativeStackScreenProps<
  MainParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  MainScreenProps<'Tabs'>
>;
