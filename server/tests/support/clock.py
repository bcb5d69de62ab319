from datetime import datetime, timedelta


class FakeClock:
    def __init__(self, now):
        self.now = now

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def move_to(self, instant):
        self.now = datetime.fromisoformat(instant)
