FROM node:22-slim

ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787
WORKDIR /srv/trip-recorder

COPY package.json package-lock.json ./
COPY contract/package.json contract/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace server --workspace contract && npm cache clean --force

COPY contract/src contract/src
COPY server/src server/src
COPY server/migrations server/migrations

USER node
EXPOSE 8787
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((response) => process.exit(response.ok ? 0 : 1))"]

# Node is the main process, so that it receives SIGTERM.
CMD ["node", "--import", "tsx", "server/src/main.ts"]
