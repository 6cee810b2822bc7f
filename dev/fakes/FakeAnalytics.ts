import type { Analytics, AnalyticsEvent } from '~/services/services';

export class FakeAnalytics implements Analytics {
  readonly events: AnalyticsEvent[] = [];

  track(name: AnalyticsEvent): void {
    this.events.push(name);
  }
}
