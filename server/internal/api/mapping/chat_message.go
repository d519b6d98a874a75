package mapping

import (
	"terang/server/internal/api/openapi"
	"terang/server/internal/assistant"
	"terang/server/internal/assistant/answer"
)

// MapChatMessage returns message with the current state of each citation.
func MapChatMessage(message assistant.Message) openapi.ChatMessage {
	mapped := openapi.ChatMessage{
		ID:          message.ID,
		Role:        openapi.ChatMessageRole(message.Role),
		Text:        message.Text,
		Citations:   MapItems(message.Citations, MapCitation),
		Suggestions: append([]string{}, message.Suggestions...),
		PhoneContacts: MapItems(message.PhoneContacts, func(contact answer.PhoneContact) openapi.PhoneContact {
			return openapi.PhoneContact(contact)
		}),
		Chart:     MapChart(message.Chart),
		CreatedAt: message.CreatedAt,
	}
	if message.Role == assistant.RoleAssistant {
		mapped.Kind = new(openapi.ChatMessageKind(message.Kind))
	}
	for index, cited := range message.Citations {
		if state, hasChanged := message.CitationStates[cited.Ref]; hasChanged {
			mapped.Citations[index].State = new(openapi.CitationState(state))
		}
	}
	return mapped
}
