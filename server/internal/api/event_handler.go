package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"terang/server/internal/api/openapi"
	"terang/server/internal/auth"
	"terang/server/internal/report"
)

const (
	socketTokenTimeout = 10 * time.Second
	socketWriteTimeout = 10 * time.Second
	// socketPingInterval is below the 60 s after which proxies commonly drop an idle connection.
	socketPingInterval    = 30 * time.Second
	socketPongTimeout     = 2*socketPingInterval + socketWriteTimeout
	maxSocketMessageBytes = 4 << 10
)

// EventHandler streams status changes of the user's reports over a WebSocket.
type EventHandler struct {
	Auth   *auth.Service
	Broker *report.EventBroker
}

// StreamEvents handles GET /events.
func (h EventHandler) StreamEvents(c *gin.Context) {
	upgrader := websocket.Upgrader{
		// The credential is a message, not a cookie, so a page of another origin has nothing to borrow.
		CheckOrigin: func(*http.Request) bool { return true },
		Error:       func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) { writeInvalidRequest(c, reason) },
	}
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer connection.Close()

	closeCode := websocket.CloseGoingAway
	if err := h.serveConnection(c.Request.Context(), connection); errors.Is(err, auth.ErrInvalidSession) {
		closeCode = websocket.ClosePolicyViolation
	}
	_ = writeControlMessage(connection, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
}

func (h EventHandler) serveConnection(ctx context.Context, connection *websocket.Conn) error {
	session, err := h.authenticateConnection(ctx, connection)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		defer cancel()
		readUntilClosed(connection)
	}()
	events := h.Broker.Subscribe(ctx, session.User.ID)
	pings := time.Tick(socketPingInterval)

	// The first ping tells the client that its subscription has begun.
	for err = writeControlMessage(connection, websocket.PingMessage, nil); err == nil; {
		select {
		case <-ctx.Done():
			return nil
		case <-h.Broker.Done():
			return nil
		case <-pings:
			if _, err = h.Auth.Authenticate(ctx, session.Token); err == nil {
				err = writeControlMessage(connection, websocket.PingMessage, nil)
			}
		case event := <-events:
			if _, err = h.Auth.Authenticate(ctx, session.Token); err == nil {
				err = writeEvent(connection, event)
			}
		}
	}
	return err
}

func (h EventHandler) authenticateConnection(ctx context.Context, connection *websocket.Conn) (auth.Session, error) {
	connection.SetReadLimit(maxSocketMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(socketTokenTimeout)); err != nil {
		return auth.Session{}, err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := connection.ReadJSON(&message); err != nil {
		return auth.Session{}, auth.ErrInvalidSession
	}
	return h.Auth.Authenticate(ctx, message.Token)
}

// readUntilClosed processes control messages and discards others, until the client leaves or stops answering pings.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

func writeEvent(connection *websocket.Conn, event report.Event) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(openapi.ReportEvent{ReportID: event.ReportID, Status: openapi.ReportStatus(event.Status)})
}

func writeControlMessage(connection *websocket.Conn, messageType int, data []byte) error {
	return connection.WriteControl(messageType, data, time.Now().Add(socketWriteTimeout))
}
