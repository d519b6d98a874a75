package reportclient

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
)

const (
	streamTimeout         = 2 * time.Minute
	streamEventBufferSize = 100
)

// EventStream is a connection to GET /events.
type EventStream struct {
	// events closes when the connection ends, after readError is set.
	events    chan openapi.ReportEvent
	readError error
}

// OpenEventStream returns once the server at serverURL has subscribed the session of token, or has refused it.
func OpenEventStream(tb testing.TB, serverURL, token string) *EventStream {
	tb.Helper()
	connection, response, err := new(websocket.Dialer).DialContext(tb.Context(), "ws"+strings.TrimPrefix(serverURL, "http")+"/events", nil)
	require.NoError(tb, err)
	defer response.Body.Close()
	tb.Cleanup(func() { _ = connection.Close() })
	require.NoError(tb, connection.SetReadDeadline(time.Now().Add(streamTimeout)))
	require.NoError(tb, connection.WriteJSON(map[string]string{"token": token}))

	answered := make(chan struct{})
	markAnswered := sync.OnceFunc(func() { close(answered) })
	sendPong := connection.PingHandler()
	connection.SetPingHandler(func(data string) error {
		markAnswered()
		return sendPong(data)
	})
	stream := &EventStream{events: make(chan openapi.ReportEvent, streamEventBufferSize)}
	go func() {
		defer markAnswered()
		stream.receiveEvents(connection)
	}()
	<-answered
	return stream
}

func (s *EventStream) receiveEvents(connection *websocket.Conn) {
	defer close(s.events)
	for {
		var event openapi.ReportEvent
		if s.readError = connection.ReadJSON(&event); s.readError != nil {
			return
		}
		s.events <- event
	}
}

// ReadEvent returns the next event.
func (s *EventStream) ReadEvent(tb testing.TB) openapi.ReportEvent {
	tb.Helper()
	event, isOpen := <-s.events
	if !isOpen {
		require.NoError(tb, s.readError)
	}
	return event
}

// RequireClosure fails the test unless the server's next message closes the connection with expectedCode.
func (s *EventStream) RequireClosure(tb testing.TB, expectedCode int) {
	tb.Helper()
	event, isOpen := <-s.events
	require.False(tb, isOpen, "received %v", event)
	require.True(tb, websocket.IsCloseError(s.readError, expectedCode), "connection ended with: %v", s.readError)
}
