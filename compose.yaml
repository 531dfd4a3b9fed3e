name: trip-recorder

services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 35s
    environment:
      API_TOKEN: ${API_TOKEN:?set API_TOKEN in .env}
      DATABASE_URL: postgres://trips@database/trips
      # Outside the URL, the password needs no percent-encoding.
      PGPASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    ports:
      - '${BIND_ADDRESS:-127.0.0.1}:8787:8787'
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: trips
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'trips']
      interval: 5s
      retries: 12

volumes:
  database:
