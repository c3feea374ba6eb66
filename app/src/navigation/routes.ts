/** Every screen's parameters, by name. Each feature adds its own by augmenting this interface. */
export interface Routes {}

export type RouteName = keyof Routes;

/** A screen with its parameters, as `go` takes them. */
export type Destination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[RouteName];

export type TabName =
  | 'DefectsTab'
  | 'ProjectsTab'
  | 'TodayTab'
  | 'DiaryTab'
  | 'TemplatesTab'
  | 'AccountTab';
