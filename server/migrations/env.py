from alembic import context

from doorpath.database import Base, db
from doorpath.timeouts import disable_timeouts

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        disable_timeouts(connection)
        context.run_migrations()
