package api

import (
	"context"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/metric"
	"terang/server/internal/wearable"
)

// ConnectionHandler serves wearable connections.
type ConnectionHandler struct {
	Wearables *wearable.Service
}

// ListConnections handles GET /connections.
func (h ConnectionHandler) ListConnections(ctx context.Context, _ openapi.ListConnectionsRequestObject) (openapi.ListConnectionsResponseObject, error) {
	connections, err := h.Wearables.ListConnections(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListConnections200JSONResponse{Items: mapping.MapItems(connections, mapping.MapConnection)}, nil
}

// CreateConnection handles POST /connections.
func (h ConnectionHandler) CreateConnection(ctx context.Context, request openapi.CreateConnectionRequestObject) (openapi.CreateConnectionResponseObject, error) {
	connection, err := h.Wearables.ConnectProvider(ctx, getUser(ctx).ID, metric.Provider(request.Body.Provider))
	if err != nil {
		return nil, err
	}
	return openapi.CreateConnection201JSONResponse(mapping.MapConnection(connection)), nil
}

// UpdateConnection handles PATCH /connections/{id}.
func (h ConnectionHandler) UpdateConnection(ctx context.Context, request openapi.UpdateConnectionRequestObject) (openapi.UpdateConnectionResponseObject, error) {
	connection, err := h.Wearables.UpdateConnectionStatus(ctx, getUser(ctx).ID, request.ID, wearable.Status(request.Body.Status))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateConnection200JSONResponse(mapping.MapConnection(connection)), nil
}

// DeleteConnection handles DELETE /connections/{id}.
func (h ConnectionHandler) DeleteConnection(ctx context.Context, request openapi.DeleteConnectionRequestObject) (openapi.DeleteConnectionResponseObject, error) {
	deleteData := request.Params.DeleteData != nil && *request.Params.DeleteData
	if err := h.Wearables.DisconnectProvider(ctx, getUser(ctx).ID, request.ID, deleteData); err != nil {
		return nil, err
	}
	return openapi.DeleteConnection204Response{}, nil
}
