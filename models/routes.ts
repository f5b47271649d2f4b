/** The stack's screens and what each is given. */
export type Routes = {
  Onboarding: undefined;
  Tabs: undefined;
  ItemDetail: { id: string };
  ItemEditor: { id: string } | undefined;
  SessionEditor: { itemId: string; sessionId?: string };
  PayEditor: undefined;
  ScheduleEditor: undefined;
  Paywall: undefined;
};
