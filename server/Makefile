# The tools have their own module, so that their dependencies do not constrain the server's.
GO_TOOL := go tool -modfile=tools/go.mod
GENERATED_FILE := internal/api/openapi/openapi.gen.go

.PHONY: build test benchmark lint generate check-generated

build:
	go build -o bin/ ./cmd/...

# These packages loop over pixels and start no goroutines. Instrumenting them for the race detector
# makes OCR so slow that its jobs time out.
PIXEL_PACKAGES := image/... golang.org/x/image/... \
	$(addprefix terang/server/internal/document/,raster preprocess glyphmatch)

# Two packages at a time stay within PostgreSQL's default limit of 100 connections.
test:
	go test -race $(PIXEL_PACKAGES:%=-gcflags=%=-race=false) -p 2 -timeout 30m ./...

# BENCHMARK_FLAGS=-help lists the options.
benchmark:
	go build -o bin/ ./dev ./benchmark
	bin/benchmark $(BENCHMARK_FLAGS)

lint: check-generated
	go mod tidy -diff
	$(GO_TOOL) golangci-lint run

generate:
	$(GO_TOOL) oapi-codegen -config internal/api/openapi/codegen.yaml openapi.yaml

check-generated:
	@previous_checksum=$$(cksum < $(GENERATED_FILE)) && $(MAKE) --silent generate && \
	test "$$previous_checksum" = "$$(cksum < $(GENERATED_FILE))" || \
	{ echo "$(GENERATED_FILE) did not match openapi.yaml; commit the regenerated file" >&2; exit 1; }
