package api

import (
	"io"

	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec encodes responses with goccy/go-json, since encoding/json would take half of a large read's CPU time.
// Gin still decodes request bodies with encoding/json.
type jsonCodec struct{ runtime.StdJSONCodec }

var _ runtime.StreamingJSONCodec = jsonCodec{}

func (jsonCodec) Marshal(value any) ([]byte, error) { return json.Marshal(value) }

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return json.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, target any) error {
	return json.NewDecoder(reader).Decode(target)
}
