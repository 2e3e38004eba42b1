export default class FakeCrashReporter {
  reports = [];

  report(error) {
    this.reports.push(error);
  }
}
