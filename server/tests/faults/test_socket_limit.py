import pytest
from websockets.exceptions import ConnectionClosed

from tests.faults.scenario import receive_event


def test_oversized_socket_message_closes_the_socket(scenario):
    with scenario.open_socket() as socket:
        socket.send("x" * 4097)

        with pytest.raises(ConnectionClosed) as closure:
            receive_event(socket)

    assert closure.value.rcvd.code == 1009
