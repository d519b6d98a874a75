package api

import (
	"context"

	"terang/server/internal/api/mapping"
	"terang/server/internal/api/openapi"
	"terang/server/internal/assistant"
	"terang/server/internal/assistant/answer"
)

const defaultChatPageSize = 30

// ChatHandler serves the assistant's routes.
type ChatHandler struct{ Assistant *assistant.Service }

// AskQuestion implements POST /chat.
func (h ChatHandler) AskQuestion(
	ctx context.Context, request openapi.AskQuestionRequestObject,
) (openapi.AskQuestionResponseObject, error) {
	reply, err := h.Assistant.AskQuestion(ctx, getUser(ctx), request.Body.RequestID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return openapi.AskQuestion200JSONResponse(mapping.MapChatMessage(reply)), nil
}

// ListChatMessages implements GET /chat.
func (h ChatHandler) ListChatMessages(
	ctx context.Context, request openapi.ListChatMessagesRequestObject,
) (openapi.ListChatMessagesResponseObject, error) {
	limit := defaultChatPageSize
	if request.Params.Limit != nil {
		limit = *request.Params.Limit
	}
	page, err := h.Assistant.ListPage(ctx, getUser(ctx), request.Params.Cursor, limit)
	if err != nil {
		return nil, err
	}
	return openapi.ListChatMessages200JSONResponse{
		Items: mapping.MapItems(page.Messages, mapping.MapChatMessage), NextCursor: page.NextCursor,
	}, nil
}

// ClearChat implements DELETE /chat.
func (h ChatHandler) ClearChat(ctx context.Context, _ openapi.ClearChatRequestObject) (openapi.ClearChatResponseObject, error) {
	if err := h.Assistant.ClearConversation(ctx, getUser(ctx).ID); err != nil {
		return nil, err
	}
	return openapi.ClearChat204Response{}, nil
}

// ListChatSuggestions implements GET /chat/suggestions.
func (h ChatHandler) ListChatSuggestions(
	ctx context.Context, _ openapi.ListChatSuggestionsRequestObject,
) (openapi.ListChatSuggestionsResponseObject, error) {
	suggestions, err := h.Assistant.SuggestQuestions(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	if len(suggestions) == 0 {
		return openapi.ListChatSuggestions200JSONResponse{Items: answer.ExampleQuestions}, nil
	}
	return openapi.ListChatSuggestions200JSONResponse{Items: suggestions, HasRecords: true}, nil
}
